import { StyleSheet, View, type NativeTouchEvent } from 'react-native';
import { createStore, useStore } from 'zustand';

const DOUBLE_TAP_MS = 500;
/** How far a finger strays between the two taps. */
const REACH = 28;

type Spot = Pick<NativeTouchEvent, 'pageX' | 'pageY'>;

interface LastTap {
  /** Null once no second tap can follow. */
  spot: Spot | null;
  shielded: boolean;
}

const lastTap = createStore<LastTap>(() => ({ spot: null, shielded: false }));
const shieldedSpot = ({ spot, shielded }: LastTap) => (shielded ? spot : null);

/** A keyboard or a switch presses at no spot, and never twice by accident. */
export function noteTap({ pageX, pageY }: Spot, shielded: boolean): void {
  if (!pageX) return;
  const spot = { pageX, pageY };
  lastTap.setState({ spot, shielded });
  setTimeout(() => {
    if (lastTap.getState().spot === spot) lastTap.setState({ spot: null });
  }, DOUBLE_TAP_MS);
}

/** For when a tap that may repeat, as on a switch, has put something new under the finger. */
export const shieldLastTap = () => lastTap.setState({ shielded: true });

/** On a busy phone the second tap can land before the shield is drawn. */
export function isShielded({ pageX, pageY }: Spot): boolean {
  const spot = shieldedSpot(lastTap.getState());
  return spot !== null && Math.hypot(pageX - spot.pageX, pageY - spot.pageY) < REACH;
}

/**
 * Covers the spot of the last tap for a moment, so that the second half of a double tap presses
 * neither the same button again nor whatever has taken its place.
 */
export function TapShield() {
  const spot = useStore(lastTap, shieldedSpot);
  if (!spot) return null;
  const corner = { left: spot.pageX - REACH, top: spot.pageY - REACH };
  return <View collapsable={false} style={[styles.shield, corner]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', padding: REACH, userSelect: 'none' },
});
