import { memo, type FunctionComponent, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

/** As `memo`, except that a new `onPress` causes no render. A press calls the latest `onPress`. */
export function memoizeControl<Props extends { onPress: () => void }>(
  Control: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const MemoizedControl: FunctionComponent<Props> = memo(Control);
  return function ControlWithStableHandler(props: Props): ReactElement {
    const onPress = useLatestCallback(props.onPress);
    return <MemoizedControl {...props} onPress={onPress} />;
  };
}
