import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { KindDisc } from './KindDisc';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  onPress(): void;
}

/** A card that leads somewhere else. */
export function LinkCard({ icon, title, detail, onPress }: Props) {
  return (
    <Card
      label={`${title}, ${detail}`}
      onPress={onPress}
      style={layout.wideRow}
    >
      <KindDisc icon={icon} />
      <View style={layout.fill}>
        <Txt variant="strong">{title}</Txt>
        <Txt variant="small" tone="quiet">
          {detail}
        </Txt>
      </View>
      <Icon name="chevron-right" tone="quiet" />
    </Card>
  );
}
