import type { Exhibition } from '@park-guide/core';
import { View } from 'react-native';
import { dial, openDirections, openLink } from '../../device/links';
import { layout } from '../../styles/layout';
import { themed } from '../../styles/themed';
import { Button, IconButton } from '../common';

export function VenueActions({ venue }: { venue: Exhibition }) {
  const styles = useStyles();
  const { name, website, phone } = venue;
  return (
    <View style={layout.wrap}>
      <Button
        label="Directions"
        icon="directions"
        onPress={() => openDirections(venue, name)}
        style={styles.main}
      />
      {website && (
        <Button
          variant="outlined"
          label="Website"
          onPress={() => openLink(website)}
        />
      )}
      {phone && (
        <IconButton
          style={styles.call}
          icon="call"
          tone="brandText"
          label={`Call ${phone}`}
          onPress={() => dial(phone)}
        />
      )}
    </View>
  );
}

const useStyles = themed(palette => ({
  main: { flexGrow: 1 },
  call: { borderWidth: 1.5, borderColor: palette.brandText },
}));
