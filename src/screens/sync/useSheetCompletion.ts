import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Returns the function that closes the sheet, and that does nothing once the sheet is gone. */
export function useSheetCompletion(): () => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isComplete, setIsComplete] = useState(false);
  useEffect(() => {
    if (isComplete && isFocused) navigation.goBack();
  }, [isComplete, isFocused, navigation]);
  return () => setIsComplete(true);
}
