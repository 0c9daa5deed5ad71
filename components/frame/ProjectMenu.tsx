import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { MAX_TITLE_LENGTH, type Project } from '../../store/model/project';
import { common, saveFailure } from '../../store/model/text/common';
import { frame, titleOf } from '../../store/model/text/frame';
import { deleteProject, duplicateProject, projectChanged } from '../../store/projects';
import { sharePicture } from '../../store/services/photos';
import { toasted } from '../../store/toast';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { useWords } from '../ui/useWords';

export function ProjectMenu({ project, onClose }: { project: Project; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const say = useWords();
  const [asking, setAsking] = useState<'rename' | 'delete'>();
  const [title, setTitle] = useState(project.title);
  const { id, exportPath } = project;

  // The dialog stays until the task is done: iOS cannot present a share sheet over one that is closing.
  const finish = (task: unknown) =>
    Promise.resolve(task)
      .catch((error) => dispatch(toasted(saveFailure(error))))
      .finally(onClose);
  const rename = () => finish(dispatch(projectChanged(id, { title: title.trim() })));

  if (asking === 'rename') {
    return (
      <Dialog title={frame.rename} onClose={onClose}>
        <Field
          autoFocus
          label={frame.title}
          value={title}
          maxLength={MAX_TITLE_LENGTH}
          onChangeText={setTitle}
          onSubmitEditing={rename}
        />
        <Button kind="primary" label={common.save} onPress={rename} />
      </Dialog>
    );
  }
  if (asking === 'delete') {
    return (
      <Dialog title={frame.deleteTitle} message={frame.deleteNote} onClose={onClose}>
        <Button kind="primary" label={common.delete} onPress={() => finish(dispatch(deleteProject(id)))} />
      </Dialog>
    );
  }
  return (
    <Dialog title={titleOf(project)} onClose={onClose}>
      {exportPath && (
        <Button
          icon={Share}
          label={common.share}
          onPress={() => finish(sharePicture(exportPath, say(titleOf(project))))}
        />
      )}
      <Button icon={Pencil} label={frame.rename} onPress={() => setAsking('rename')} />
      <Button
        icon={Copy}
        label={frame.duplicate}
        onPress={() => finish(dispatch(duplicateProject(project)))}
      />
      <Button icon={Trash} label={common.delete} onPress={() => setAsking('delete')} />
    </Dialog>
  );
}
