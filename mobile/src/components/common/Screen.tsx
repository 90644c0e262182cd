import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import {
  useContext,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

interface Props {
  title: string;
  /** The way out: back for a pushed screen, close for one that slid up. */
  exit?: 'back' | 'close';
  actions?: ReactNode;
}

/** A page with its heading, clear of the system bars and the keyboard. */
export function Screen({
  title,
  exit,
  actions,
  children,
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const paddingBottom =
    useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[layout.fill, { paddingTop: insets.top, paddingBottom }]}>
        <View style={[styles.header, exit && styles.withExit]}>
          {exit && (
            <IconButton
              icon={exit === 'back' ? 'arrow-back' : 'close'}
              label={exit === 'back' ? 'Back' : 'Close'}
              onPress={() => navigation.goBack()}
            />
          )}
          <Txt
            variant={exit ? 'heading' : 'title'}
            role="heading"
            maxFontSizeMultiplier={1.5}
            style={layout.fill}
          >
            {title}
          </Txt>
          {actions}
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling body: a padded stack. */
export function Body({
  contentContainerStyle,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[styles.body, contentContainerStyle]}
      {...rest}
    />
  );
}

const useStyles = themed(palette => ({
  screen: { flex: 1, backgroundColor: palette.page },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  withExit: { paddingLeft: space.xs },
  body: { flexGrow: 1, gap: space.md, padding: space.md, paddingTop: space.xs },
}));
