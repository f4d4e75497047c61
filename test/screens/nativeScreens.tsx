import 'react-native-gesture-handler/jestSetup';

import { router } from 'expo-router';
import { act, create } from 'react-test-renderer';
import { createStore } from 'zustand/vanilla';

import { Measured } from '@/components/ui';
import { createHushmoon } from '@/Hushmoon';
import type { LaunchState } from '@/stores/launch';

import { idle } from '../fakes/FakePhone';

jest.mock('@/routes', () => ({
  routes: jest
    .requireActual('expo-router/internal/testing')
    .requireContext(`${__dirname}/../../app`),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'hushmoon' } },
}));

// The line chart's timers outlive it, and would fire after Jest has torn its modules down.
const timers = jest.spyOn(globalThis, 'setTimeout');
afterAll(() => timers.mock.results.forEach(({ value }) => clearTimeout(value)));

const isHost = (node) => typeof node.type === 'string';
const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(' '));
const isButton = ({ props }) => (props.role ?? props.accessibilityRole) === 'button';
// The first line with a letter, since an icon is a Text too.
const titleOf = (node) =>
  node
    .findAll(({ type }) => type === 'Text')
    .map(textOf)
    .find((text) => /\p{L}/u.test(text));
const labelOf = (node) =>
  node.props.accessibilityLabel ?? node.props['aria-label'] ?? (isButton(node) && titleOf(node));

/** Does something to the app, and waits for the screens to catch up. */
export async function perform(action: () => unknown) {
  await act(async () => void (await action()));
  for (let turn = 0; turn < 3; turn++) await act(() => idle());
}

/** Mounts the whole app with the phone builds of its libraries, which the browser never runs. */
export async function mount(launch: LaunchState) {
  const Hushmoon = createHushmoon(createStore(() => launch));
  let tree;
  await perform(() => (tree = create(<Hushmoon />)));

  function control(label: string) {
    const found = tree.root.findAll((node) => isHost(node) && labelOf(node) === label);
    if (found.length === 0) throw new Error(`No "${label}" among: ${textOf(tree.root)}`);
    return found.at(-1).props;
  }

  return {
    control,
    /** Gives the screen's charts a width too, without which they are not drawn. */
    async open(path: string) {
      await perform(() => router.navigate(path));
      const frames = tree.root.findAllByType(Measured).map((chart) => chart.find(isHost));
      const event = { nativeEvent: { layout: { width: 300 } } };
      await perform(() => frames.forEach(({ props }) => props.onLayout(event)));
    },
    /** As a keyboard or a switch would. */
    press: (label: string) => perform(() => control(label).onClick({ nativeEvent: {} })),
    text: () => textOf(tree.root),
    /** Text outside a Text shows in a browser, and is an error on a phone. */
    strayText: () =>
      tree.root
        .findAll((node) => isHost(node) && node.type !== 'Text')
        .flatMap((node) => node.children.filter((child) => typeof child === 'string')),
    textProps: (text: string) =>
      tree.root.findAll((node) => node.type === 'Text' && textOf(node) === text).at(-1).props,
    unmount: () => perform(() => tree.unmount()),
  };
}
