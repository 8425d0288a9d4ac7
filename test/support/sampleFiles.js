// Minimal files with the container structure by which each format is recognized.
import sharp from 'sharp';

const SECTOR_SIZE = 512;
const DIRECTORY_ENTRY_SIZE = 128;

/** Class ids of compound files, in their stored byte order. */
export const CLASS_IDS = {
    none: '00000000000000000000000000000000',
    word: '0609020000000000c000000000000046',
    excel: '2008020000000000c000000000000046',
    powerPoint: '108d81649b4fcf1186ea00aa00b929e8',
    installer: '84100c0000000000c000000000000046',
};

export function buildImage(format, { width = 640, height = 480 } = {}) {
    return sharp({ create: { width, height, channels: 3, background: 'teal' } })
        .toFormat(format)
        .toBuffer();
}

export function buildFileWithHeader(header) {
    return Buffer.concat([Buffer.from(header, 'latin1')], SECTOR_SIZE);
}

/** The uncompressed local entries of a ZIP file. `contentByName` maps each entry's name to its text. */
export function buildZip(contentByName) {
    const entries = Object.entries(contentByName).flatMap(([name, content]) => {
        const header = Buffer.alloc(30);
        header.write('PK\x03\x04');
        header.writeUInt32LE(content.length, 18);
        header.writeUInt32LE(content.length, 22);
        header.writeUInt16LE(name.length, 26);
        return [header, Buffer.from(name), Buffer.from(content)];
    });
    return Buffer.concat(entries);
}

/** The entry that names the type comes after 100 kB, so the first bytes read as a plain ZIP file. */
export function buildOpenXmlFile(mimeType) {
    return buildZip({
        'docProps/thumbnail.jpeg': 'x'.repeat(100_000),
        '[Content_Types].xml': `<Types><Override ContentType="${mimeType}.main+xml"/></Types>`,
    });
}

function buildDirectoryEntry(name, { type, classId = CLASS_IDS.none }) {
    const entry = Buffer.alloc(DIRECTORY_ENTRY_SIZE);
    entry.writeUInt16LE(entry.write(`${name}\0`, 'utf16le'), 64);
    entry.writeUInt8(type, 66);
    entry.write(classId, 80, 'hex');
    return entry;
}

export function buildCompoundFile({ classId, streamNames = [], directorySector = 0 }) {
    const header = buildFileWithHeader('\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1');
    header.writeUInt16LE(Math.log2(SECTOR_SIZE), 30);
    header.writeUInt32LE(directorySector, 48);
    const root = buildDirectoryEntry('Root Entry', { type: 5, classId });
    const streams = streamNames.map((name) => buildDirectoryEntry(name, { type: 2 }));
    return Buffer.concat([header, root, ...streams], 2 * SECTOR_SIZE);
}
