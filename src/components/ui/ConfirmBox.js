import { Modal, ScrollView, StyleSheet } from 'react-native';
import { palette } from '../../styles/theme';
import { ActionButton } from './ActionButton';
import { Panel } from './Panel';
import { Words } from './Words';

/** Asks before something that cannot be undone. `wording` is `{ title, message, confirm, cancel }`. */
export function ConfirmBox({ wording, variant = 'danger', onConfirm, onCancel }) {
  return (
    <Modal transparent aria-label={wording.title} onRequestClose={onCancel}>
      <ScrollView style={styles.veil} contentContainerStyle={styles.centre}>
        <Panel style={styles.box}>
          <Words level={2} size="heading">
            {wording.title}
          </Words>
          <Words>{wording.message}</Words>
          <ActionButton variant="outlined" label={wording.cancel} onPress={onCancel} />
          <ActionButton variant={variant} label={wording.confirm} onPress={onConfirm} />
        </Panel>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  veil: { backgroundColor: palette.veil },
  centre: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: 20 },
  box: { width: '100%', maxWidth: 400 },
});
