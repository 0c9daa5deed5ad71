import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { retryDownload, startDownload } from '../../store/downloading';
import { selectCanDownload } from '../../store/downloads';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Rubbing, Work } from '../../store/model/library';
import { downloadStates, rubbings } from '../../store/model/text/rubbings';
import { useMemberGate } from '../membership/useMemberGate';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { space } from '../ui/tokens';
import { DownloadRow } from './DownloadsScreen';

export function DownloadProgress({ work }: { work: Work }) {
  const download = useAppSelector((state) => state.downloads[work.id]);
  if (!download || download.state === 'done') return null;
  return (
    <ProgressBar label={downloadStates[download.state]} done={download.pagesDone} total={work.pageCount} />
  );
}

export function DownloadButton({ rubbing }: { rubbing: Rubbing }) {
  const dispatch = useAppDispatch();
  const downloads = useAppSelector((state) => state.downloads);
  const canDownload = useAppSelector(selectCanDownload);
  const asMember = useMemberGate();
  const [capped, setCapped] = useState(false);
  const { id } = rubbing.work;
  const state = downloads[id]?.state;

  if (state === 'failed')
    return (
      <IconButton
        icon={RotateCw}
        tone="accent"
        label={rubbings.retryDownload}
        onPress={() => dispatch(retryDownload(id))}
      />
    );
  if (state)
    return (
      <IconButton
        icon={state === 'done' ? CircleCheck : Hourglass}
        label={downloadStates[state]}
        onPress={() => router.push('/downloads')}
      />
    );

  const start = () => dispatch(startDownload(rubbing));
  function upgrade() {
    setCapped(false);
    asMember(start);
  }
  // Someone whose membership has lapsed may have to remove several.
  function removed() {
    if (!dispatch((_, getState) => selectCanDownload(getState()))) return;
    setCapped(false);
    start();
  }
  return (
    <>
      <IconButton
        icon={Download}
        label={rubbings.download}
        onPress={canDownload ? start : () => setCapped(true)}
      />
      {capped && (
        <Dialog title={rubbings.capTitle} message={rubbings.capNote} onClose={() => setCapped(false)}>
          <Button kind="primary" label={rubbings.upgrade} onPress={upgrade} />
          <View style={styles.rows}>
            {Object.values(downloads).map((download) => (
              <DownloadRow key={download.workId} download={download} onRemoved={removed} />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
