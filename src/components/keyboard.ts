import {
  KeyboardAvoidingView as NativeAvoidingView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

export const KeyboardRoot = KeyboardProvider;
// React Native's own view gets no keyboard events inside an Android modal.
export const KeyboardSafeView = NativeAvoidingView;
