import { ScrollView } from 'react-native';

/** Lets the current test render a list of react-native-sortables. */
export function setUpSortableList(): void {
  // Scrolling during a drag needs the scroll view's native tag, which the preset's mock lacks.
  ScrollView.prototype.getScrollableNode = () => 1;
  // react-native-sortables passes Reanimated the dependency lists that only its web build reads.
  const failOnWarning = console.warn;
  console.warn = (message, ...values) => {
    if (!message.includes('Dependencies should only be used')) failOnWarning(message, ...values);
  };
}
