'use no memo';

import { TODAY_LINK } from '../../domain/timer/timerLink';
import { ICONS } from '../../theme/icons';
import type { ColorScheme } from '../../theme/palette';
import { Frame, Message } from './widgetParts';

export function AndroidFailureWidget(props: { message: string; scheme: ColorScheme }) {
  return (
    <Frame scheme={props.scheme}>
      <Message icon={ICONS.warning} text={props.message} link={TODAY_LINK} scheme={props.scheme} />
    </Frame>
  );
}
