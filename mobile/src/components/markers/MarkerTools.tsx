import type { MarkerDesign, Post } from '@park-guide/core';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { View } from 'react-native';
import { shareFiles } from '../../device/share';
import { snapshot } from '../../device/snapshot';
import { announceFailure } from '../../lib/failures';
import { askFirst, toast } from '../../lib/prompts';
import { replaceMarker } from '../../lib/replaceMarker';
import { Body, Button } from '../common';
import { Caution } from '../editor/Caution';
import { DesignChoice, designNames } from './DesignChoice';
import { MarkerCard } from './MarkerCard';

export function MarkerTools({ post }: { post: Post }) {
  const card = useRef<View>(null);

  const sharing = useMutation({
    async mutationFn() {
      const name = `marker-${post.markerCode}.png`;
      const uri = await snapshot(card, { format: 'png', name });
      await shareFiles([{ uri, name, type: 'image/png' }]);
    },
    onError: announceFailure,
  });
  const replacing = useMutation({
    mutationFn: (design: MarkerDesign) => replaceMarker(post, design),
    onSuccess: () => toast('New marker issued. Share it to print it.'),
    onError: announceFailure,
  });

  async function askToReplace(design: MarkerDesign) {
    const confirmed = await askFirst({
      title:
        design === post.markerDesign
          ? 'Replace this marker?'
          : `Change to ${designNames[design]}?`,
      message: `This issues a new code. Every printed copy of ${post.markerCode} will stop working at once.`,
      action: 'Issue a new code',
      destructive: true,
    });
    if (confirmed) {
      replacing.mutate(design);
    }
  }

  return (
    <Body>
      <MarkerCard ref={card} post={post} />
      {!post.published && (
        <Caution message="This post is a draft. Its marker works once you publish it." />
      )}
      <Button
        label="Share as image"
        icon="share"
        busy={sharing.isPending}
        disabled={replacing.isPending}
        onPress={() => sharing.mutate()}
      />
      <DesignChoice
        value={post.markerDesign}
        disabled={replacing.isPending}
        onChange={askToReplace}
      />
      <Button
        label="Replace marker"
        icon="autorenew"
        variant="outlined"
        busy={replacing.isPending}
        onPress={() => askToReplace(post.markerDesign)}
      />
    </Body>
  );
}
