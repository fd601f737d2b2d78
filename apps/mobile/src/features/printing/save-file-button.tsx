import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import type { TextFile } from '@/platform/file-types';
import { saveTextFile } from '@/platform/files';
import { AsyncButton } from './async-button';

interface SaveFileButtonProps {
  label: string;
  createFile: () => TextFile;
}

export function SaveFileButton({ label, createFile }: SaveFileButtonProps): ReactNode {
  return <AsyncButton icon={FileDown} label={label} onPress={() => saveTextFile(createFile())} />;
}
