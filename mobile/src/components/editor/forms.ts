import type { Resource } from '@park-guide/core';
import {
  exhibitionKinds,
  facilityKinds,
  sectionKinds,
  smartKinds,
  venueKinds,
} from '../../config/kinds';
import { exceptions } from './fields/exceptions';
import { HoursCheck, HoursPreview } from './fields/hoursPreview';
import { position } from './fields/position';
import { ModelUploader, reference, shopFloor } from './fields/references';
import { schemaFields } from './fields/schemaField';
import { ParkTimeNote, showEnd, showStart } from './fields/showTimes';
import { layOut } from './form/layOut';
import {
  FilePreview,
  FramePanel,
  GalleryPanel,
  VideoPanel,
} from './media/panels';
import { PostLinks } from './PostLinks';

const post = schemaFields('posts');
const venue = schemaFields('exhibitions');
const show = schemaFields('performances');
const building = schemaFields('buildings');
const shop = schemaFields('shops');
const facility = schemaFields('facilities');
const service = schemaFields('smart-items');
const game = schemaFields('ar-games');
const file = schemaFields('media');

/** Each record's form, from top to bottom. */
export const forms: Record<Resource, ReturnType<typeof layOut>> = {
  posts: layOut(
    post('title', 'Title'),
    post('section', 'Section', { choices: sectionKinds }),
    post('body', 'Text', { multiline: true }),
    position,
    GalleryPanel,
    VideoPanel,
    FramePanel,
    PostLinks,
  ),
  exhibitions: layOut(
    venue('name', 'Name'),
    venue('kind', 'Kind', {
      choices: { ...exhibitionKinds, '': { label: 'Other' } },
    }),
    venue('description', 'Description', { multiline: true }),
    position,
    'When it is open',
    venue('hours', 'Opening hours', {
      multiline: true,
      autoCorrect: false,
      hint: 'Such as “Tue–Fri 10am–6pm, Sat–Sun 11–17”.',
    }),
    venue('closedDays', 'Closed days', {
      autoCorrect: false,
      hint: 'Such as “Mondays except holidays, 24–26 Dec”.',
    }),
    HoursCheck,
    exceptions,
    HoursPreview,
    venue('lastEntryMin', 'Last entry', { hint: 'Minutes before closing.' }),
    'Visiting',
    venue('admission', 'Admission'),
    venue('wheelchair', 'Step-free access', {
      choices: {
        yes: { label: 'Yes' },
        limited: { label: 'Partly' },
        no: { label: 'No' },
      },
    }),
    venue('website', 'Website', { inputMode: 'url' }),
    venue('phone', 'Phone', { inputMode: 'tel' }),
    GalleryPanel,
  ),
  performances: layOut(
    show('title', 'Title'),
    show('venue', 'Venue', { choices: venueKinds }),
    showStart,
    showEnd,
    ParkTimeNote,
    show('description', 'Description', { multiline: true }),
    show('status', 'Status', {
      choices: {
        scheduled: { label: 'Scheduled' },
        cancelled: { label: 'Cancelled' },
      },
    }),
  ),
  buildings: layOut(
    building('name', 'Name'),
    building('floors', 'Floors', {
      hint: 'From the lowest up, with commas: B1, 1F, 2F.',
    }),
    position,
  ),
  shops: layOut(
    shop('name', 'Name'),
    reference('buildingId', 'Building', { resource: 'buildings' }),
    shopFloor,
    [shop('unit', 'Unit'), shop('category', 'Category')],
    shop('hours', 'Opening hours', { multiline: true }),
  ),
  facilities: layOut(
    facility('name', 'Name'),
    facility('kind', 'Kind', { choices: facilityKinds }),
    position,
    facility('capacity', 'Capacity', {
      hint: 'Parking spaces or charging points.',
    }),
  ),
  'smart-items': layOut(
    service('title', 'Title'),
    service('category', 'Category', { choices: smartKinds }),
    service('body', 'Text', { multiline: true }),
    service('linkUrl', 'Link address', { inputMode: 'url' }),
    service('linkLabel', 'Link label'),
  ),
  'ar-games': layOut(
    reference('postId', 'Post', { resource: 'posts' }),
    reference('modelMediaId', '3D model', {
      resource: 'media',
      only: ({ thumb }) => thumb?.kind === 'model',
    }),
    ModelUploader,
    [
      game('targetCount', 'Targets', { hint: 'From 1 to 20.' }),
      game('timeLimitSec', 'Time limit', { hint: 'In seconds.' }),
    ],
  ),
  media: layOut(
    FilePreview,
    file('altText', 'Alt text', {
      multiline: true,
      hint: 'What it shows, for visitors who use a screen reader.',
    }),
  ),
};
