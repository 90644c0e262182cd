import { describeApi } from './document';

const api = JSON.parse(JSON.stringify(describeApi()));

test('every reference leads somewhere', () => {
  const references = [...JSON.stringify(api).matchAll(/"\$ref":"#\/(.*?)"/g)];
  expect(references.length).toBeGreaterThan(100);
  for (const [, pointer] of references) {
    expect(api).toHaveProperty(pointer.split('/'));
  }
});

test('the limits and defaults are those of the shared schemas', () => {
  const { NewPost, PostPatch, NewArGame } = api.components.schemas;
  expect(NewPost).toMatchObject({
    required: ['title', 'section', 'lat', 'lng'],
    properties: {
      title: { type: 'string', minLength: 1, maxLength: 60 },
      lat: { minimum: -90, maximum: 90 },
      published: { default: false },
    },
  });
  expect(NewArGame.properties.timeLimitSec.default).toBe(60);
  expect(PostPatch.required).toBeUndefined();
});
