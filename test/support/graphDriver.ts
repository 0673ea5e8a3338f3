import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Returns the centres of the graph's dots, in drawing order. */
export function listGraphPoints() {
  return screen
    .queryAllByTestId('graph-point')
    .map(({ props }) => ({ x: Number(props.cx), y: Number(props.cy) }));
}

export function tapGraph(position: { x: number; y: number }) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...position }));
  act(() => fireGestureHandler(getByGestureTestId('chart-tap'), events));
}
