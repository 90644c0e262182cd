import {
  Body,
  Button,
  LinkCard,
  Screen,
  Segments,
  Txt,
} from '../components/common';
import { Credits } from '../components/more/Credits';
import { useTheme } from '../context/ThemeContext';
import { signOut, useAccount } from '../lib/account';
import { clearCache } from '../lib/clearCache';
import { askFirst, toast } from '../lib/prompts';
import { useGo } from '../navigation/useGo';

const THEMES = { system: 'Automatic', light: 'Light', dark: 'Dark' };

async function clearAfterAsking() {
  const question = {
    title: 'Clear the cache?',
    message:
      'The guide will need a connection to load its lists, pictures and videos again.',
    action: 'Clear',
  };
  if (await askFirst(question)) {
    await clearCache().then(
      () => toast('Cache cleared'),
      () =>
        toast(
          "The cache couldn't be cleared. Restart the app and try again.",
          'error',
        ),
    );
  }
}

export function MoreScreen() {
  const go = useGo();
  const { profile } = useAccount();
  const { choice, choose } = useTheme();

  return (
    <Screen title="More">
      <Body>
        <LinkCard
          icon="hub"
          title="Smart Services"
          detail="Transport, safety, energy and more"
          onPress={() => go('SmartServices')}
        />
        <Txt variant="heading" role="heading">
          This device
        </Txt>
        <Segments
          label="Theme"
          choices={THEMES}
          value={choice}
          onChange={choose}
        />
        <LinkCard
          icon="cleaning-services"
          title="Clear cache"
          detail="Remove what is stored offline"
          onPress={clearAfterAsking}
        />
        <Txt variant="heading" role="heading">
          Park staff
        </Txt>
        {profile ? (
          <>
            <LinkCard
              icon="edit"
              title="Editor Console"
              detail={`Signed in as ${profile.displayName} (${profile.role})`}
              onPress={() => go('Console')}
            />
            <Button label="Sign out" variant="outlined" onPress={signOut} />
          </>
        ) : (
          <LinkCard
            icon="login"
            title="Editor sign-in"
            detail="Add and publish content"
            onPress={() => go('SignIn')}
          />
        )}
        <Credits />
      </Body>
    </Screen>
  );
}
