import { useRef } from 'react';
import type { ScrollView } from 'react-native';

// Lets the content that caused the scroll be laid out first.
const LAYOUT_DELAY_MS = 50;

export function useScrollToEnd() {
  const scrollRef = useRef<ScrollView>(null);
  const scrollToEnd = () => void setTimeout(() => scrollRef.current?.scrollToEnd(), LAYOUT_DELAY_MS);
  return { scrollRef, scrollToEnd };
}
