import { act, renderHook } from '@testing-library/react-native';
import { useInSteps } from './useInSteps';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const taking = (ms: number, name: string) =>
  function* () {
    for (let spent = 0; spent < ms; spent++) {
      jest.setSystemTime(Date.now() + 1);
      yield;
    }
    return { name };
  };

it('keeps the last result while a long calculation goes on', () => {
  const { result, rerender } = renderHook(useInSteps, {
    initialProps: taking(2, 'short'),
  });
  expect(result.current).toEqual({ name: 'short' });

  rerender(taking(100, 'long'));
  expect(result.current).toEqual({ name: 'short' });
  act(() => jest.runAllTimers());
  expect(result.current).toEqual({ name: 'long' });
});

it('drops a long calculation that a later one has overtaken', () => {
  const { result, rerender } = renderHook(useInSteps, {
    initialProps: taking(200, 'first'),
  });
  expect(result.current).toBeUndefined();

  rerender(taking(20, 'second'));
  act(() => jest.runAllTimers());
  expect(result.current).toEqual({ name: 'second' });
});
