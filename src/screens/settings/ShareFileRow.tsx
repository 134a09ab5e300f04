import { ActivityIndicator } from 'react-native';
import { Row, type RowProps } from '../../components/ui/Row';
import { useTheme } from '../../theme/ThemeProvider';

/** A row that passes a file to the share sheet. It ignores presses while `isSharing`. */
export function ShareFileRow({ isSharing, ...rowProps }: RowProps & { isSharing: boolean }) {
  const { colors } = useTheme();
  return (
    <Row {...rowProps} trailingIcon={isSharing ? null : 'share'} disabled={isSharing}>
      {isSharing && <ActivityIndicator aria-hidden color={colors.accent} />}
    </Row>
  );
}
