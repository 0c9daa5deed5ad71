import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectIsVip } from '../../store/membership';
import type { Work } from '../../store/model/library';
import { handOf, joined, scriptNames } from '../../store/model/text/common';
import { rubbings } from '../../store/model/text/rubbings';
import { VipBadge } from '../membership/VipBadge';
import { Picture } from '../ui/Picture';
import { Row } from '../ui/Row';
import { color, radius } from '../ui/tokens';
import type { Label } from '../ui/useWords';
import { openRubbing } from './openRubbing';

export const describeWork = (work: Work) =>
  joined(
    ' · ',
    handOf(work),
    scriptNames[work.script],
    work.typeface ? rubbings.modelSheet : rubbings.pages(work.pageCount),
  );

interface Props {
  work: Work;
  /** A stored copy of its cover. */
  file?: string;
  detail?: Label;
  trail?: ReactNode;
}

export function WorkRow({ work, file, detail = describeWork(work), trail }: Props) {
  const locked = !useAppSelector(selectIsVip) && work.isVipOnly;
  return (
    <Row
      title={work.titles}
      detail={detail}
      lead={<Picture file={file} url={work.coverUrl} contentFit="cover" style={styles.cover} />}
      trail={trail ?? (locked && <VipBadge />)}
      onPress={() => openRubbing(work.id)}
    />
  );
}

const styles = StyleSheet.create({
  cover: {
    width: 60,
    height: 80,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: color.sunken,
  },
});
