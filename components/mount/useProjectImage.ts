import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import type { Project } from '../../store/model/project';
import { files } from '../../store/services/files';
import { kit } from './appKit';
import { owning, type Disposable } from './draw/kit';

/**
 * Something made from a project's image as it was when the screen opened, and freed when the screen closes. It is
 * undefined meanwhile, and null if the image cannot be opened.
 */
export function useProjectImage<Made extends Disposable>(
  project: Project,
  make: (image: SkImage, project: Project) => Made,
) {
  const [opened] = useState(project);
  const [made, setMade] = useState<Made | null>();
  useEffect(() => {
    let open = true;
    const making = files
      .readBytes(opened.processedPath ?? opened.sourcePath)
      .then((bytes) => {
        const image = open && bytes && kit.decode(bytes);
        return image ? owning((own) => make(own(image), opened)) : null;
      })
      .catch(() => null);
    making.then((result) => open && setMade(result));
    return () => {
      open = false;
      making.then((result) => result?.dispose());
    };
  }, [make, opened]);
  return made;
}
