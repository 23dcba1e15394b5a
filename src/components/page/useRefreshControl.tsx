import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import type { RecordState } from '../../hooks/useRecord';
import { usePalette } from '../../theme/theme';

/** The pull-to-refresh control of `record`, for a scroll view's `refreshControl`. */
export function useRefreshControl(
  record?: RecordState<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  return (
    record && (
      <RefreshControl
        refreshing={record.isRefreshing}
        onRefresh={record.refresh}
        tintColor={palette.brand}
        colors={[palette.brand]}
        progressBackgroundColor={palette.card}
      />
    )
  );
}
