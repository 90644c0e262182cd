import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { fireEvent, screen } from '@testing-library/react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { devicePermissions } from '../testing/devicePermissions';
import { api, press, renderApp, settle } from '../testing/renderApp';

const PHOTO = expect.stringMatching(/^file:.*park-photo-\d+\.jpg$/);

async function openPhotoZone() {
  const { id } = api.add('posts', { title: 'Pier' });
  api.content.update('posts', id, {
    photoFrameMediaId: api.add('media', { postId: id }).id,
  });
  await renderApp(`park/posts/${id}`);
  await press(/^Photo Zone/);
  await settle();
}

async function capture() {
  await press('Capture');
  expect(captureRef).not.toHaveBeenCalled();
  fireEvent(screen.getByTestId('still'), 'load');
  await settle(200);
}

test('the frame is composed over a loaded still, and saved to the gallery', async () => {
  await openPhotoZone();
  await capture();
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith(PHOTO, { type: 'photo' });
  expect(screen.getByText('Photo saved')).toBeVisible();
  expect(Share.open).not.toHaveBeenCalled();
});

test('the photo is shared when saving is denied', async () => {
  devicePermissions.deny('photos');
  await openPhotoZone();
  await capture();
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: PHOTO }),
  );
});

test('with the camera denied it returns to the post', async () => {
  devicePermissions.willAnswer('camera', 'blocked');
  await openPhotoZone();
  expect(await screen.findByRole('heading', { name: 'Pier' })).toBeVisible();
  expect(screen.getByText(/needs the camera/)).toBeVisible();
});
