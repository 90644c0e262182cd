import type { Media, Post } from '@park-guide/core';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { announceFailure } from '../../../lib/failures';
import { updateRecord } from '../../../lib/writes';
import { layout } from '../../../styles/layout';
import { space, TARGET } from '../../../styles/theme';
import { Badge, Card, Icon, IconButton, Touch, Txt } from '../../common';
import { Picture } from '../../gallery/Picture';
import { useDeletion } from '../useDeletion';
import { useOpenForm } from '../useOpenForm';
import { swapOrders } from './reorder';

interface Props {
  files: readonly Media[];
  /** What to call one of them. */
  noun: string;
  coverId?: string;
  /** Only a post can have a cover other than its first picture. */
  coverFor?: Post;
}

/** Uploaded files. Each change here is saved at once. */
export function FileList({ files, noun, coverId, coverFor }: Props) {
  const openForm = useOpenForm();
  const askToDelete = useDeletion('media');
  const { mutate: write, isPending } = useMutation({
    mutationFn: (change: () => Promise<unknown>) => change(),
    onError: announceFailure,
  });
  const swap = (from: number, to: number) =>
    write(() =>
      Promise.all(
        swapOrders(files, from, to).map(({ id, sortOrder }) =>
          updateRecord('media', id, { sortOrder }),
        ),
      ),
    );

  return files.map((file, index) => {
    const { id, altText, published } = file;
    const name = `${noun} ${index + 1}`;
    return (
      <Card key={id} flush style={styles.card}>
        <View>
          <Picture media={file} size="thumb" style={styles.thumb} />
          <View style={styles.badges}>
            {id === coverId && <Badge label="Cover" tone="brand" />}
            {!published && <Badge label="Draft" tone="warning" />}
          </View>
        </View>
        <View style={layout.fill}>
          <Touch
            label={`Describe ${name}${altText ? `: ${altText}` : ''}`}
            onPress={() => openForm({ resource: 'media', id })}
            style={[layout.row, styles.words]}
          >
            <Txt
              variant="small"
              tone={altText ? 'text' : 'brandText'}
              numberOfLines={2}
              style={layout.fill}
            >
              {altText || 'Add alt text'}
            </Txt>
            <Icon name="edit" size={20} tone="quiet" />
          </Touch>
          <View style={styles.actions}>
            {coverFor && id !== coverId && (
              <IconButton
                icon="star-outline"
                label={`Make ${name} the cover`}
                disabled={isPending}
                onPress={() =>
                  write(() =>
                    updateRecord('posts', coverFor.id, { coverMediaId: id }),
                  )
                }
              />
            )}
            {files.length > 1 && (
              <>
                <IconButton
                  icon="arrow-upward"
                  label={`Move ${name} up`}
                  disabled={isPending || index === 0}
                  onPress={() => swap(index, index - 1)}
                />
                <IconButton
                  icon="arrow-downward"
                  label={`Move ${name} down`}
                  disabled={isPending || index === files.length - 1}
                  onPress={() => swap(index, index + 1)}
                />
              </>
            )}
            <IconButton
              icon="delete-outline"
              label={`Delete ${name}`}
              onPress={() => askToDelete(id)}
            />
          </View>
        </View>
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  thumb: { width: 94, flexGrow: 1 },
  badges: {
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    gap: space.xs,
  },
  words: {
    minHeight: TARGET,
    paddingLeft: 12,
    paddingRight: 14,
    paddingTop: space.xs,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
});
