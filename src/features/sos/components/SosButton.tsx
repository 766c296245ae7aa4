import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useScrollLock } from '@/components/scrollLock';
import { ConfirmSheet } from '@/components/Sheet';
import { COLORS, TONES } from '@/constants/colors';
import { SECOND_MS } from '@/domain/common/time';

const HOLD_DURATION_MS = 3 * SECOND_MS;
const FRAME_INTERVAL_MS = 40;
const RING_SIZE = 188;
const RING_WIDTH = 12;
const RING = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: (RING_SIZE - RING_WIDTH) / 2,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** Mounted while the button is held. Unmounting it cancels the countdown. */
function HoldProgress({ onComplete }: { onComplete: () => void }) {
  const [elapsedMs, setElapsedMs] = useState(0);
  const completeHold = useEffectEvent(onComplete);
  const elapsedSeconds = Math.floor(elapsedMs / SECOND_MS);
  // Otherwise a slight movement of the finger starts a scroll, which cancels the press.
  useScrollLock();

  useEffect(() => {
    const startedAt = Date.now();
    const frameTimer = setInterval(() => setElapsedMs(Date.now() - startedAt), FRAME_INTERVAL_MS);
    const completionTimer = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    return () => {
      clearInterval(frameTimer);
      clearTimeout(completionTimer);
    };
  }, []);
  useEffect(() => void impactAsync(ImpactFeedbackStyle.Heavy), [elapsedSeconds]);

  const dashOffset = CIRCUMFERENCE * Math.max(0, 1 - elapsedMs / HOLD_DURATION_MS);
  return (
    <Circle
      {...RING}
      stroke={COLORS.danger}
      strokeLinecap="round"
      strokeDasharray={CIRCUMFERENCE}
      strokeDashoffset={dashOffset}
    />
  );
}

export function SosButton({ onTrigger }: { onTrigger: () => void }) {
  const [isHeld, setIsHeld] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function triggerSos(): void {
    void notificationAsync(NotificationFeedbackType.Warning);
    onTrigger();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="SOS. Hold for 3 seconds"
        onPressIn={() => setIsHeld(true)}
        onPressOut={() => setIsHeld(false)}
        // A long-press handler stops a mobile browser from opening its context menu during the hold.
        onLongPress={() => {}}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => setIsConfirming(true)}
        onAccessibilityTap={() => setIsConfirming(true)}
        style={styles.target}
      >
        <View style={styles.ring}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...RING} stroke={TONES.danger.tint} />
            {isHeld && <HoldProgress onComplete={triggerSos} />}
          </Svg>
        </View>
        <View style={styles.disc}>
          <AppText variant="title" color={COLORS.onPrimary} isScaleLimited>
            SOS
          </AppText>
          <AppText variant="label" color={COLORS.onPrimary} isScaleLimited>
            {isHeld ? 'Keep holding' : 'Hold 3 seconds'}
          </AppText>
        </View>
      </Pressable>
      <Button
        label="Cannot hold the button?"
        variant="text"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Send an SOS?"
          message="The control room gets your position and booking ID."
          confirmLabel="Send SOS"
          cancelLabel="Do not send"
          onConfirm={triggerSos}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  disc: {
    width: 152,
    height: 152,
    borderRadius: 76,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.danger,
  },
});
