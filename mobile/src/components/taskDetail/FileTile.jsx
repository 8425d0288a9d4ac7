import { findTypeByMimeType } from '@countersign/domain/attachments/fileTypes.js';
import { Image, StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { useImageSource } from '../../hooks/useImageSource';
import { IconTile } from '../IconTile';

const TILE_SIZE = 40;
const UNKNOWN_TYPE_ICON = { icon: 'file', tone: 'muted' };
const ICONS_BY_CATEGORY = {
    image: { icon: 'image', tone: 'event' },
    pdf: { icon: 'file-text', tone: 'danger' },
    document: { icon: 'file-text', tone: 'info' },
    spreadsheet: { icon: 'grid', tone: 'success' },
    presentation: { icon: 'monitor', tone: 'warning' },
};

/** The image at `thumbnailUrl`, or an icon for `mimeType` while there is none. */
export function FileTile({ mimeType, thumbnailUrl = null }) {
    const { source } = useImageSource(thumbnailUrl);
    if (source) {
        return <Image aria-hidden source={source} style={styles.thumbnail} />;
    }
    const iconProps = ICONS_BY_CATEGORY[findTypeByMimeType(mimeType)?.category] ?? UNKNOWN_TYPE_ICON;
    return <IconTile square size={TILE_SIZE} {...iconProps} />;
}

const styles = StyleSheet.create({
    thumbnail: {
        width: TILE_SIZE,
        height: TILE_SIZE,
        borderRadius: TILE_SIZE / 4,
        borderWidth: 1,
        borderColor: colors.line,
    },
});
