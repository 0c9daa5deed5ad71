import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Frame from 'lucide-react-native/icons/frame';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { screenOf, type Project } from '../../store/model/project';
import { joined } from '../../store/model/text/common';
import { frame, stateNames, titleOf } from '../../store/model/text/frame';
import { selectProjects } from '../../store/projects';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Picture } from '../ui/Picture';
import { Screen, useColumnWidth } from '../ui/Screen';
import { Text } from '../ui/Text';
import { color, radius, space, TOUCH } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useWords } from '../ui/useWords';
import { ProjectMenu } from './ProjectMenu';
import { preloadStudio } from './steps';
import { useIntake } from './useIntake';

const WIDEST_CARD = 260;

function Card({ project, onMenu }: { project: Project; onMenu: () => void }) {
  const title = useWords()(titleOf(project));
  const state = stateNames[project.state];
  return (
    <View style={styles.card}>
      <Touchable
        testID="project"
        label={joined(', ', title, state)}
        onPress={() => router.push(`/project/${project.id}/${screenOf(project)}`)}
      >
        <Picture
          file={project.thumbnailPath ?? project.processedPath ?? project.sourcePath}
          style={styles.picture}
        />
        <View style={styles.words}>
          <Text preset="caption" numberOfLines={1}>
            {title}
          </Text>
          <Text preset="small" tone={project.state === 'failed' ? 'accent' : 'muted'}>
            {state}
          </Text>
        </View>
      </Touchable>
      <IconButton icon={Ellipsis} label={frame.options(title)} onPress={onMenu} style={styles.menu} />
    </View>
  );
}

export function MyWorks() {
  const projects = useAppSelector(selectProjects);
  const [menuId, setMenuId] = useState<string>();
  const columns = Math.max(2, Math.ceil(useColumnWidth() / WIDEST_CARD));
  const { busy, pick } = useIntake((id) => router.push(`/project/${id}/crop`));
  const inMenu = projects.find(({ id }) => id === menuId);
  useEffect(preloadStudio, []);

  return (
    <Screen tab title={frame.myWorks}>
      {projects.length === 0 ? (
        <Notice icon={Frame} title={frame.first} detail={frame.pitch} />
      ) : (
        <FlashList
          key={columns}
          data={projects}
          numColumns={columns}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <Card project={item} onMenu={() => setMenuId(item.id)} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.grid}
        />
      )}
      <View style={styles.start}>
        <Button icon={Images} label={frame.choosePhoto} busy={busy} onPress={pick} style={styles.button} />
        <Button
          kind="primary"
          icon={Camera}
          label={frame.takePhoto}
          onPress={() => router.push('/capture')}
          style={styles.button}
        />
      </View>
      {inMenu && <ProjectMenu project={inMenu} onClose={() => setMenuId(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.lg - 6 },
  card: { padding: 6 },
  picture: { aspectRatio: 0.85, overflow: 'hidden', borderRadius: radius.sm, backgroundColor: color.sunken },
  words: { minHeight: TOUCH, justifyContent: 'center', paddingRight: TOUCH },
  menu: { position: 'absolute', right: 0, bottom: 6 },
  start: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
