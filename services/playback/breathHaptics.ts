import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { BreathPhase } from '@leeward/domain';

/** Quick, light taps for breathing in and slow, heavy ones for breathing out. A held breath has none. */
const PULSES: Partial<Record<BreathPhase, { style: ImpactFeedbackStyle; intervalMs: number }>> = {
  in: { style: ImpactFeedbackStyle.Light, intervalMs: 300 },
  top_up: { style: ImpactFeedbackStyle.Light, intervalMs: 150 },
  out: { style: ImpactFeedbackStyle.Heavy, intervalMs: 1500 }
};

/** Pulses until the returned function is called. */
export const playBreathHaptics = (phase: BreathPhase): (() => void) | undefined => {
  const pulse = PULSES[phase];
  if (!pulse) return;
  const playPulse = () => void impactAsync(pulse.style);
  playPulse();
  const timer = setInterval(playPulse, pulse.intervalMs);
  return () => clearInterval(timer);
};
