import { StyleSheet, View, type NativeTouchEvent } from 'react-native';
import { createStore, useStore } from 'zustand';

const DOUBLE_TAP_MS = 500;
/** How far a finger strays between the two taps. */
const REACH = 28;

type Spot = Pick<NativeTouchEvent, 'pageX' | 'pageY'>;

const lastTap = createStore<Spot | null>(() => null);

/** A keyboard or a switch presses at no spot, and never twice by accident. */
export function shieldSpot({ pageX, pageY }: Spot): void {
  if (!pageX) return;
  const spot = { pageX, pageY };
  lastTap.setState(spot, true);
  setTimeout(() => lastTap.setState((now) => (now === spot ? null : now), true), DOUBLE_TAP_MS);
}

/** On a busy phone the second tap can land before the shield is drawn. */
export function isShielded({ pageX, pageY }: Spot): boolean {
  const spot = lastTap.getState();
  return spot !== null && Math.hypot(pageX - spot.pageX, pageY - spot.pageY) < REACH;
}

/**
 * Covers the spot of the last tap for a moment, so that the second half of a double tap presses
 * neither the same button again nor whatever has taken its place.
 */
export function TapShield() {
  const spot = useStore(lastTap);
  if (!spot) return null;
  const corner = { left: spot.pageX - REACH, top: spot.pageY - REACH };
  return <View collapsable={false} style={[styles.shield, corner]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', padding: REACH, userSelect: 'none' },
});
