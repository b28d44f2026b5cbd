import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';

import { wait } from './app';
import { CAR_WIDTH } from '../../src/components/pullToRefresh/Car';
import { SPACE } from '../../src/theme/tokens';

function visiblePullDetector() {
  let node = screen.getByRole('button', { name: 'רענון' });
  while (!node.props.gesture) node = node.parent;
  return node;
}

/**
 * A finger on the visible page. The library's own helper always lifts it, so this one
 * sends the events.
 */
export async function touchPage() {
  const { handlerTag } = visiblePullDetector().props.gesture;
  let translationY = 0;
  const send = async (name, states) => {
    act(() => DeviceEventEmitter.emit(name, { handlerTag, translationY, ...states }));
    await wait(50);
  };
  const changeState = (oldState, state) => send('onGestureHandlerStateChange', { oldState, state });
  const end = async (state) => {
    await changeState(State.ACTIVE, state);
    await wait();
    await wait();
  };

  await changeState(State.UNDETERMINED, State.BEGAN);
  await changeState(State.BEGAN, State.ACTIVE);
  return {
    moveTo(y) {
      translationY = y;
      return send('onGestureHandlerEvent', { state: State.ACTIVE });
    },
    release: () => end(State.END),
    cancel: () => end(State.CANCELLED),
  };
}

export async function pullToRefresh() {
  const finger = await touchPage();
  await finger.moveTo(100);
  await finger.release();
}

/** How far right of its resting place a part of the road scene is. */
export function shiftOf(testID) {
  const view = visiblePullDetector().find(
    ({ type, props }) => type === 'View' && props.testID === testID,
  );
  return getAnimatedStyle(view).transform[0].translateX;
}

/** From 0 at the road's right end to 1 at its left. */
export function carProgress() {
  return -shiftOf('road-car') / (Dimensions.get('window').width - CAR_WIDTH - 2 * SPACE.lg);
}
