import { configureFonts, DefaultTheme } from 'react-native-paper';
import { colors, fonts, tones } from './theme';

export const paperTheme = {
    ...DefaultTheme,
    fonts: configureFonts({ config: { fontWeight: 'normal', ...fonts.medium } }),
    colors: {
        ...DefaultTheme.colors,
        primary: colors.brand,
        onPrimary: colors.textInverse,
        primaryContainer: tones.info.background,
        onPrimaryContainer: tones.info.text,
        background: colors.page,
        surface: colors.surface,
        surfaceVariant: colors.surfaceMuted,
        onSurface: colors.text,
        onSurfaceVariant: colors.text,
        inverseSurface: colors.text,
        inverseOnSurface: colors.textInverse,
        inversePrimary: colors.primaryMuted,
        outline: colors.control,
        error: colors.danger,
        backdrop: colors.backdrop,
        elevation: { ...DefaultTheme.colors.elevation, level3: colors.surface },
    },
};
