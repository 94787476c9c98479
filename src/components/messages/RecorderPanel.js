import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useConfirm } from '../../hooks/use-dialog';
import { useAdapters } from '../../hooks/use-runtime';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { AudioPlayer } from './AudioPlayer';
import { RecordingMeter } from './RecordingMeter';
import { TransportControls } from './TransportControls';

const PHASE_BADGES = {
  recording: { icon: 'ellipse', color: 'danger' },
  paused: { icon: 'pause', color: 'warning' },
  stopping: { icon: 'pause', color: 'warning' },
  finished: { icon: 'checkmark-circle', color: 'success' },
};
const INFORMATIVE_NOTICES = ['interrupted', 'limit_reached'];

export function RecorderPanel({ session }) {
  const { t } = useTranslation();
  const { haptics, KeepAwake } = useAdapters();
  const confirm = useConfirm();
  const phase = useStore(session.store, (state) => state.phase);
  const notice = useStore(session.store, (state) => state.notice);
  const recording = useStore(session.store, (state) => state.recording);
  const phaseLabel = t(`messages.recorder.phase.${phase}`);
  // The microphone would record an announcement, so the start of a recording is a vibration.
  useAnnouncement(phase === 'paused' || phase === 'finished' ? phaseLabel : null);

  async function restart() {
    session.pause();
    const isConfirmed = await confirm({
      icon: 'refresh-outline',
      isDestructive: true,
      title: t('messages.recorder.restartTitle'),
      message: t('messages.recorder.restartMessage'),
      confirmLabel: t('messages.recorder.restart'),
      cancelLabel: t('messages.recorder.restartCancel'),
    });
    if (isConfirmed) await session.discard();
  }

  function createControl(name, icon, action) {
    function handlePress() {
      haptics.notifySelection();
      action();
    }
    return { icon, label: t(`messages.recorder.${name}`), onPress: handlePress };
  }

  const restartControl = createControl('restart', 'refresh-outline', restart);

  function getControls() {
    if (!recording) return { primary: createControl('record', 'mic', session.start) };
    return {
      primary:
        phase === 'recording'
          ? createControl('pause', 'pause', session.pause)
          : createControl('resume', 'mic', session.resume),
      leading: restartControl,
      trailing: createControl('finish', 'checkmark', session.finish),
    };
  }

  return (
    <Card>
      {phase === 'recording' && <KeepAwake />}
      <Badge label={phaseLabel} {...PHASE_BADGES[phase]} style={styles.badge} />
      {notice && (
        <Notice
          isAlert
          color={INFORMATIVE_NOTICES.includes(notice) ? 'accent' : 'danger'}
          message={t(`messages.recorder.notice.${notice}`)}
        />
      )}
      {phase === 'finished' ? (
        <>
          <AudioPlayer uri={recording.uri} durationSec={recording.durationSec} />
          <Button isCompact variant="text" {...restartControl} />
        </>
      ) : (
        <>
          <RecordingMeter session={session} />
          <TransportControls {...getControls()} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'center' } });
