import { configureFonts, MD3LightTheme } from 'react-native-paper';
import { colors, fonts, tones } from './theme';

export const paperTheme = {
    ...MD3LightTheme,
    fonts: configureFonts({ config: { fontWeight: 'normal', ...fonts.medium } }),
    colors: {
        ...MD3LightTheme.colors,
        primary: colors.brand,
        onPrimary: colors.textInverse,
        primaryContainer: tones.info.background,
        onPrimaryContainer: tones.info.text,
        background: colors.page,
        surface: colors.surface,
        surfaceVariant: colors.surfaceMuted,
        onSurface: colors.text,
        onSurfaceVariant: colors.textSecondary,
        inverseSurface: colors.text,
        inverseOnSurface: colors.textInverse,
        inversePrimary: colors.primaryMuted,
        outline: colors.control,
        error: colors.danger,
        backdrop: colors.backdrop,
        elevation: { ...MD3LightTheme.colors.elevation, level3: colors.surface },
    },
};
