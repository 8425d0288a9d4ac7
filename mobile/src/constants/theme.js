import { Platform } from 'react-native';

export const colors = {
    brand: '#0E509E',
    primary: '#357ABD',
    primaryLight: '#4A90E2',
    primaryDark: '#2E5984',
    primaryMuted: '#A7C7E7',
    primaryTint: '#EFF6FF',
    page: '#F8FAFC',
    surface: '#FFFFFF',
    surfaceMuted: '#F1F5F9',
    line: '#E2E8F0',
    control: '#8492A6',
    text: '#1E293B',
    textSecondary: '#475569',
    textMuted: '#64748B',
    textInverse: '#FFFFFF',
    success: '#047857',
    successLight: '#10B981',
    warning: '#F59E0B',
    danger: '#DC2626',
    dangerLine: '#FCA5A5',
    illustration: '#D6E4F4',
    backdropLight: 'rgba(15, 23, 42, 0.2)',
    backdrop: 'rgba(15, 23, 42, 0.5)',
    viewer: '#0F172A',
    headerCircle: 'rgba(255, 255, 255, 0.08)',
    headerButton: 'rgba(255, 255, 255, 0.18)',
    headerButtonLine: 'rgba(255, 255, 255, 0.3)',
    headerTrack: 'rgba(14, 80, 158, 0.5)',
    transparent: 'transparent',
};

export const gradients = {
    header: [colors.primaryDark, colors.primary, colors.primaryLight],
    primary: [colors.primary, colors.brand],
    logo: [colors.primaryLight, colors.brand],
    tabBarFade: ['rgba(248, 250, 252, 0)', colors.page, colors.page],
    shimmer: [colors.line, colors.surfaceMuted, colors.line],
};

/** Each `text` has a contrast of at least 4.5:1 on its `background` and `tint`. `dot` is for marks without text. */
export const tones = {
    neutral: { background: '#E2E8F0', text: '#475569', dot: '#94A3B8', border: '#CBD5E1', tint: '#F1F5F9' },
    info: { background: '#E3F2FD', text: '#0E509E', dot: '#357ABD', border: '#BFDBFE', tint: '#EFF6FF' },
    warning: { background: '#FFE9CB', text: '#80490A', dot: '#F59E0B', border: '#FCD9A0', tint: '#FFF7EB' },
    success: { background: '#C9F8C1', text: '#0A642E', dot: '#10B981', border: '#A7E8A0', tint: '#F0FDF4' },
    danger: { background: '#FEE2E2', text: '#811616', dot: '#EF4444', border: '#FECACA', tint: '#FEF2F2' },
    muted: { background: '#F1F5F9', text: '#475569', dot: '#CBD5E1', border: '#E2E8F0', tint: '#F1F5F9' },
    overdue: { background: '#DC2626', text: '#FFFFFF', dot: '#DC2626', border: '#DC2626', tint: '#DC2626' },
    event: { background: '#EDE9FE', text: '#5B21B6', dot: '#7C3AED', border: '#DDD6FE', tint: '#F5F3FF' },
    selected: { background: '#0E509E', text: '#FFFFFF', dot: '#0E509E', border: '#0E509E', tint: '#0E509E' },
};

/** Maps a task status to a key of `tones`. */
export const statusTones = {
    assigned: 'neutral',
    in_progress: 'info',
    submitted: 'warning',
    approved: 'success',
    rejected: 'danger',
    cancelled: 'muted',
};

export const avatarColors = ['#0E509E', '#B45309', '#6D28D9', '#047857', '#BE185D', '#0E7490'];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { sm: 8, input: 12, banner: 16, card: 20, header: 24, tabBar: 25, pill: 999 };

export const layout = {
    touchTarget: 44,
    controlHeight: 48,
    wideBreakpoint: 768,
    dialogWidth: 440,
    formWidth: 640,
    gridWidth: 1200,
    tabBarHeight: 70,
    tabBarOverhang: 26,
    tabBarWidth: 480,
};

export const opacities = { pressed: 0.65, disabled: 0.45 };

export const shadows = {
    card: { boxShadow: '0 2px 10px rgba(15, 23, 42, 0.06)' },
    floating: { boxShadow: '0 8px 20px rgba(15, 23, 42, 0.18)' },
    primary: { boxShadow: '0 6px 14px rgba(14, 80, 158, 0.32)' },
    footer: { boxShadow: '0 -2px 10px rgba(15, 23, 42, 0.06)' },
};

function createFontStyle(fontFamily, fontWeight) {
    if (Platform.OS !== 'web') {
        // Android's font padding shifts Poppins off the vertical centre.
        return { fontFamily, includeFontPadding: false };
    }
    // Poppins covers Latin only. fontWeight applies to the fallback; fontSynthesis keeps it off Poppins.
    return { fontFamily: `${fontFamily}, system-ui, sans-serif`, fontWeight, fontSynthesis: 'none' };
}

export const fonts = {
    regular: createFontStyle('Poppins-Regular', '400'),
    medium: createFontStyle('Poppins-Medium', '500'),
    semibold: createFontStyle('Poppins-SemiBold', '600'),
    bold: createFontStyle('Poppins-Bold', '700'),
};

export const typography = {
    display: { ...fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
    title: { ...fonts.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.5 },
    headline: { ...fonts.bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.3 },
    subtitle: { ...fonts.semibold, fontSize: 18, lineHeight: 26, letterSpacing: -0.3 },
    heading: { ...fonts.semibold, fontSize: 16, lineHeight: 23, letterSpacing: -0.3 },
    body: { ...fonts.regular, fontSize: 14, lineHeight: 21, letterSpacing: -0.2 },
    bodyStrong: { ...fonts.semibold, fontSize: 14, lineHeight: 21, letterSpacing: -0.2 },
    label: { ...fonts.semibold, fontSize: 13, lineHeight: 19, letterSpacing: -0.2 },
    caption: { ...fonts.regular, fontSize: 12, lineHeight: 18, letterSpacing: -0.15 },
    captionStrong: { ...fonts.semibold, fontSize: 12, lineHeight: 18, letterSpacing: -0.15 },
    tabLabel: { ...fonts.medium, fontSize: 11, lineHeight: 16, letterSpacing: -0.3 },
};
