import { createView, utf8ToBytes } from '@noble/ciphers/utils.js';
import { UnsupportedFileError } from './fileCopier';
import { eraseBox, findChildren, getDescendant, parseBoxes, readFourCc, type Box } from './mp4Box';

/** Each container and the children that playback needs. Every other child is erased. */
const RETAINED_CHILDREN: Record<string, string[] | undefined> = {
  moov: ['mvhd', 'trak', 'mvex'],
  mvex: ['mehd', 'trex'],
  trak: ['tkhd', 'edts', 'mdia'],
  edts: ['elst'],
  mdia: ['mdhd', 'hdlr', 'minf'],
  minf: ['vmhd', 'smhd', 'hdlr', 'dinf', 'stbl'],
  dinf: ['dref'],
  stbl: 'stsd stts ctts cslg stss sdtp stsc stsz stco co64 sgpd sbgp'.split(' '),
  moof: ['mfhd', 'traf'],
  traf: ['tfhd', 'tfdt', 'trun', 'sdtp', 'sgpd', 'sbgp'],
};

const VIDEO_CODECS = 'avc1 avc3 hvc1 hev1 av01 vp09 mp4v s263'.split(' ');
const AUDIO_CODECS = 'mp4a Opus samr sawb ac-3 ec-3'.split(' ');
const CODECS_BY_HANDLER = { vide: VIDEO_CODECS, soun: AUDIO_CODECS };

/** Decoder configuration, colour and geometry inside a sample entry. */
const RETAINED_EXTENSIONS = [
  ...'avcC hvcC av1C vpcC d263 dvcC dvvC colr mdcv clli pasp clap fiel'.split(' '),
  ...'esds wave chan dOps damr dac3 dec3'.split(' '),
];
/** QuickTime wraps the AAC configuration in `wave`, which ends with a box of type 0. */
const RETAINED_WAVE_CHILDREN = ['frma', 'mp4a', 'esds', '\0\0\0\0'];

const VIDEO_ENTRY_BYTES = 78;
const AUDIO_ENTRY_BYTES_BY_VERSION = [28, 44, 64];
const UNDETERMINED_LANGUAGE = 0x55c4;
export const QUICKTIME_BRAND = 'qt  ';

/** `stsd` and `dref` hold a version, flags and a count, then their entries. */
function parseEntries(table: Box): Box[] {
  return parseBoxes(table.payload.subarray(8));
}

function eraseTimes({ payload }: Box): void {
  const timeFieldBytes = payload[0] === 1 ? 8 : 4;
  payload.fill(0, 4, 4 + 2 * timeFieldBytes);
}

function eraseLanguage({ payload }: Box): void {
  createView(payload).setUint16(payload[0] === 1 ? 32 : 20, UNDETERMINED_LANGUAGE);
}

function cleanDataReference({ payload }: Box): void {
  const isSelfContained = (createView(payload).getUint32(0) & 1) === 1;
  if (!isSelfContained) {
    throw new UnsupportedFileError('a track refers to an external file');
  }
  payload.fill(0, 4);
}

function cleanExtension(extension: Box): void {
  const isIccProfile = extension.type === 'colr' && !/^ncl/.test(readFourCc(extension.payload, 0));
  if (!RETAINED_EXTENSIONS.includes(extension.type) || isIccProfile) {
    eraseBox(extension);
  } else if (extension.type === 'd263' || extension.type === 'damr') {
    extension.payload.fill(0, 0, 4); // vendor
  } else if (extension.type === 'wave') {
    parseBoxes(extension.payload)
      .filter((child) => !RETAINED_WAVE_CHILDREN.includes(child.type))
      .forEach(eraseBox);
  }
}

function cleanSampleEntry({ type, payload }: Box): void {
  const isVideo = VIDEO_CODECS.includes(type);
  const version = createView(payload).getUint16(8);
  const fixedSize = isVideo ? VIDEO_ENTRY_BYTES : AUDIO_ENTRY_BYTES_BY_VERSION[version];
  if (fixedSize === undefined) {
    throw new UnsupportedFileError(`audio sample entry has version=${version}`);
  }
  payload.fill(0, 12, 16); // vendor
  if (isVideo) {
    payload.fill(0, 42, 74); // compressor name
  }
  parseBoxes(payload.subarray(fixedSize)).forEach(cleanExtension);
}

/** Replaces the brands, some of which name a camera maker. */
function cleanFileType({ payload }: Box): void {
  const brand = utf8ToBytes(readFourCc(payload, 0) === QUICKTIME_BRAND ? QUICKTIME_BRAND : 'isom');
  payload.fill(0);
  for (let offset = 0; offset + brand.length <= payload.length; offset += brand.length) {
    payload.set(brand, offset);
  }
  payload.fill(0, 4, 8); // minor version
}

/** Erases the metadata in `box` and its descendants, in place. */
export function cleanBox(box: Box): void {
  const retainedTypes = RETAINED_CHILDREN[box.type];
  if (retainedTypes !== undefined) {
    for (const child of parseBoxes(box.payload)) {
      if (retainedTypes.includes(child.type)) {
        cleanBox(child);
      } else {
        eraseBox(child);
      }
    }
    return;
  }
  switch (box.type) {
    case 'ftyp':
      return cleanFileType(box);
    case 'mvhd':
    case 'tkhd':
      return eraseTimes(box);
    case 'mdhd':
      eraseLanguage(box);
      return eraseTimes(box);
    case 'hdlr':
      box.payload.fill(0, 12); // manufacturer and name
      return;
    case 'dref':
      return parseEntries(box).forEach(cleanDataReference);
    case 'stsd':
      return parseEntries(box).forEach(cleanSampleEntry);
  }
}

function selectTrack(tracks: Box[], handler: string, codecs: string[]): Box[] {
  const candidates = tracks.filter(
    (track) => readFourCc(getDescendant(track, 'mdia/hdlr').payload, 8) === handler,
  );
  const supportedTracks = candidates.filter((track) =>
    parseEntries(getDescendant(track, 'mdia/minf/stbl/stsd')).every((entry) =>
      codecs.includes(entry.type),
    ),
  );
  if (candidates.length > 0 && supportedTracks.length === 0) {
    throw new UnsupportedFileError(`no track with handler=${handler} has a supported codec`);
  }
  return supportedTracks.slice(0, 1);
}

/**
 * Retains the first video and the first audio track. The others hold timed metadata, subtitles,
 * depth maps or cover pictures.
 */
export function partitionTracks(movie: Box): { retainedTracks: Box[]; removedTracks: Box[] } {
  const tracks = findChildren(movie, 'trak');
  const retainedTracks = Object.entries(CODECS_BY_HANDLER).flatMap(([handler, codecs]) =>
    selectTrack(tracks, handler, codecs),
  );
  if (retainedTracks.length === 0) {
    throw new UnsupportedFileError('the file has no video or audio track');
  }
  return {
    retainedTracks,
    removedTracks: tracks.filter((track) => !retainedTracks.includes(track)),
  };
}
