import { View } from 'react-native';

export default function Video(props) {
  return <View testID="video" {...props} />;
}
