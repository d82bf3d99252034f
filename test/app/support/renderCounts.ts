import { within } from '@testing-library/react-native';
import { Text } from 'react-native';

/** Returns the function that counts the renders, since this call, of each `Text` in an element. */
export function startCountingRenders() {
  // React Native's Jest preset makes `Text` a class component.
  const renderSpy = jest.spyOn(Text.prototype, 'render').mockClear();
  return function countRenders(element) {
    const instances = within(element)
      .UNSAFE_getAllByType(Text)
      .map(({ instance }) => instance);
    return renderSpy.mock.contexts.filter((instance) => instances.includes(instance)).length;
  };
}
