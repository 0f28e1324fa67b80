import FolderOpen from 'lucide-react-native/icons/folder-open'
import { Button, type ButtonProps } from '../../components/Button'
import { usePickBackup } from '../../hooks/backup/useBackup'
import { ProblemNotice } from './ProblemNotice'
import { RestoreSheet } from './RestoreSheet'

/** Opens the file picker, then shows the chosen backup or why the file was refused. */
export function RestoreButton(buttonProps: Pick<ButtonProps, 'label' | 'variant'>) {
  const picking = usePickBackup()

  return (
    <>
      {picking.problem && <ProblemNotice {...picking.problem} />}
      <Button
        {...buttonProps}
        icon={FolderOpen}
        isLoading={picking.isPending}
        onPress={() => picking.mutate()}
      />
      {picking.data && <RestoreSheet backup={picking.data} onClose={picking.reset} />}
    </>
  )
}
