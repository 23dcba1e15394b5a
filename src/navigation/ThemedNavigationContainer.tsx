import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { useLanguage } from '../hooks/useLanguage';
import { useAppTheme } from '../theme/theme';

type ContainerProps = ComponentProps<typeof NavigationContainer<ReactNavigation.RootParamList>>;

export function ThemedNavigationContainer(props: ContainerProps): ReactElement {
  const { dark, palette } = useAppTheme();
  const { direction } = useLanguage();
  const theme = useMemo<Theme>(
    () => ({
      dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: palette.brand,
        background: palette.page,
        card: palette.bar,
        text: palette.text,
        border: palette.divider,
        notification: palette.danger,
      },
    }),
    [dark, palette],
  );
  return (
    <NavigationContainer
      theme={theme}
      direction={direction}
      documentTitle={{ enabled: false }}
      {...props}
    />
  );
}
