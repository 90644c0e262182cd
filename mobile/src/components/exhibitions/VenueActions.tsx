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
        style={styles.wide}
      />
      {(website || phone) && (
        <View style={[layout.row, website !== null && styles.wide]}>
          {website && (
            <Button
              variant="outlined"
              label="Website"
              onPress={() => openLink(website)}
              style={styles.wide}
            />
          )}
          {phone && (
            <IconButton
              icon="call"
              tone="brandText"
              label={`Call ${phone}`}
              onPress={() => dial(phone)}
              style={styles.call}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themed(palette => ({
  wide: { flexGrow: 1 },
  call: { borderWidth: 1.5, borderColor: palette.brandText },
}));
