import { memo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

export interface PageHeadingProps {
  title?: string;
  subtitle?: string;
  /** Shown at the end of the title row, such as a filter chip. */
  titleAccessory?: ReactNode;
}

export const PageHeading: ComponentType<PageHeadingProps> = memo(function PageHeading({
  title,
  subtitle,
  titleAccessory,
}: PageHeadingProps): ReactElement | null {
  if (title === undefined) {
    return null;
  }
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
        {titleAccessory}
      </View>
      {subtitle !== undefined && <AppText color="mutedText">{subtitle}</AppText>}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { gap: 4 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  title: { flexShrink: 1 },
});
