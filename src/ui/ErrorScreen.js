import { reloadAppAsync } from 'expo';
import Button from './Button';
import EmptyState from './EmptyState';
import Footer from './Footer';
import Screen from './Screen';

export default function ErrorScreen() {
  return (
    <Screen>
      <EmptyState
        icon="bandage"
        title="Something went wrong."
        message="Restart Nearfoot to carry on."
      />
      <Footer>
        <Button label="Restart" icon="refresh" onPress={() => reloadAppAsync()} />
      </Footer>
    </Screen>
  );
}
