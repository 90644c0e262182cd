import { writeSync } from 'node:fs';
import { open, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { MAX_VIDEO_SEC, MB } from '@park-guide/core';
import {
  Conversion,
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  type InputTrack,
  type StreamTargetChunk,
} from 'mediabunny';
import { checkBoxesWhole } from './boxes';
import { drawThumb } from './drawnThumb';
import { newName } from './names';
import { tooLarge, unusable, type Prepared } from './prepared';
import { releaseSpent, withoutHeapGrowth } from './memory';

const EXPORT_AGAIN = 'Export it as MP4 with H.264 (8-bit, 4:2:0) and AAC';

/** H.264 Baseline, Main and High; HEVC Main and Main 10. */
const PLAYS_ON_PHONES = /^(avc[13]\.(42|4d|64)|(hvc1|hev1)\.[12]\.)/i;

// Its warnings would break up the JSON log.
Logging.level = LogLevel.Silent;

/** One picture track and one sound track. Cameras log their position in others. */
async function chooseTracks(input: Input) {
  const video = await input.getPrimaryVideoTrack();
  if (!video) {
    throw unusable('has no picture');
  }
  if (!PLAYS_ON_PHONES.test((await video.getCodecParameterString()) ?? '')) {
    throw unusable(`has video that some phones cannot play. ${EXPORT_AGAIN}`);
  }
  // Beside its spatial sound, which has no known codec, an iPhone records stereo.
  const sounds = await input.getAudioTracks();
  const codecs = await Promise.all(sounds.map(track => track.getCodec()));
  const sound = sounds.find((_, index) =>
    /^(aac|mp3|pcm-)/.test(codecs[index] ?? ''),
  );
  if (sounds.length > 0 && !sound) {
    throw unusable(`has sound that some phones cannot play. ${EXPORT_AGAIN}`);
  }
  return { video, tracks: sound ? [video, sound] : [video] };
}

// mediabunny's own file target overlooks the short write that fills a disk.
// Writing at once keeps chunks from queueing up in memory.
const writerTo = (handle: FileHandle) =>
  new WritableStream<StreamTargetChunk>({
    write({ data, position }) {
      for (let done = 0; done < data.length;) {
        done += writeSync(handle.fd, data, done, undefined, position + done);
      }
      releaseSpent(data.length);
    },
  });

/** Copies the packets as they are into a new MP4 that has no tags and its index first. */
async function repack(input: Input, tracks: InputTrack[], file: string) {
  const handle = await open(file, 'w');
  try {
    const keepChosen = (track: InputTrack) => ({
      discard: !tracks.includes(track),
    });
    const conversion = await Conversion.init({
      input,
      output: new Output({
        format: new Mp4OutputFormat({ fastStart: 'reserve' }),
        target: new StreamTarget(writerTo(handle)),
      }),
      video: keepChosen,
      audio: keepChosen,
      copy: { mode: 'forced', shiftTolerance: Infinity },
      tags: {},
    });
    if (conversion.utilizedTracks.length < tracks.length) {
      throw unusable(`cannot be kept whole as an MP4. ${EXPORT_AGAIN}`);
    }
    await conversion.execute();
  } finally {
    await handle.close();
  }
}

export async function prepareVideo(
  file: string,
  dir: string,
): Promise<Prepared> {
  await checkBoxesWhole(file);
  const input = new Input({
    formats: [MP4, QTFF],
    source: new FilePathSource(file, {
      maxCacheSize: MB,
      // A failed read ahead fails again, and is reported, once it is needed.
      handleUnhandledError: () => {},
    }),
  });
  try {
    const { video, tracks } = await chooseTracks(input);
    // Rounded, as an encoder pads the sound of a ten-minute clip by a few ms.
    const durationSec = Math.max(
      1,
      Math.round(await input.computeDuration(tracks)),
    );
    if (durationSec > MAX_VIDEO_SEC) {
      throw tooLarge(`must be at most ${MAX_VIDEO_SEC / 60} minutes long`);
    }
    const name = newName('mp4');
    await withoutHeapGrowth(() => repack(input, tracks, path.join(dir, name)));
    return {
      name,
      thumbName: await drawThumb('video', dir),
      width: await video.getDisplayWidth(),
      height: await video.getDisplayHeight(),
      durationSec,
    };
  } finally {
    input.dispose();
  }
}
