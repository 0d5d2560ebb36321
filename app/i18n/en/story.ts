import type { Translation } from '../translationTypes';
import type { story as source } from '../tr/story';

export const story: Translation<typeof source> = {
  title: 'Story image',
  planHeading: 'My %{year} holiday plan',
  moreBreaks: '+%{count} more breaks',
  preview: 'Image preview: %{summary}',
  privacy: 'The image shows no name, employer or salary.',
  share: 'Share',
  fileName: 'arife-break-%{date}.png',
  failure: 'The image could not be shared. Check that your phone has free space and try again.',
};
