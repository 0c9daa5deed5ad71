import { FlashList } from '@shopify/flash-list';
import DownloadIcon from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { removeDownload, retryDownload } from '../../store/downloading';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { downloadImagePath, type Download } from '../../store/model/download';
import { joined, megabytes } from '../../store/model/text/common';
import { me } from '../../store/model/text/me';
import { downloadStates, rubbings } from '../../store/model/text/rubbings';
import { useRubbingQuery } from '../../store/rubbings';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { BrowseButton } from './Absent';
import { WorkRow } from './WorkRow';

/** With `onRemoved` it is a choice in a dialog, and does not open the work. */
export function DownloadRow({
  download: { workId, state, bytes, pagesDone },
  onRemoved,
}: {
  download: Download;
  onRemoved?: () => void;
}) {
  const dispatch = useAppDispatch();
  const work = useRubbingQuery(workId).currentData?.work;
  const title = work?.titles ?? joined('', workId);
  const detail = joined(
    ' · ',
    downloadStates[state],
    ...(state === 'done' || !work ? [] : [`${pagesDone} / ${work.pageCount}`]),
    megabytes(bytes),
  );
  function remove() {
    dispatch(removeDownload(workId));
    onRemoved?.();
  }
  const trail = (
    <>
      {state === 'failed' && (
        <IconButton
          icon={RotateCw}
          tone="accent"
          label={rubbings.retryDownload}
          onPress={() => dispatch(retryDownload(workId))}
        />
      )}
      <IconButton icon={Trash} label={rubbings.remove(title)} onPress={remove} />
    </>
  );
  if (!work || onRemoved) return <Row title={title} detail={detail} trail={trail} />;
  return (
    <WorkRow work={work} file={downloadImagePath(workId, work.coverUrl)} detail={detail} trail={trail} />
  );
}

export function DownloadsScreen() {
  const downloads = Object.values(useAppSelector((state) => state.downloads));
  return (
    <Screen title={me.downloads}>
      {downloads.length === 0 ? (
        <Notice icon={DownloadIcon} title={rubbings.noDownloads}>
          <BrowseButton />
        </Notice>
      ) : (
        <FlashList
          data={downloads}
          keyExtractor={({ workId }) => workId}
          renderItem={({ item }) => <DownloadRow download={item} />}
        />
      )}
    </Screen>
  );
}
