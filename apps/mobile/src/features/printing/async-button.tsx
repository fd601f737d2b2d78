import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { ErrorText } from '@/forms/error-text';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';

interface AsyncButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'icon' | 'variant'
> {
  onPress: () => Promise<void>;
}

/** Shows a spinner while `onPress` is pending, and the error if it rejects. */
export function AsyncButton({
  onPress,
  variant = 'secondary',
  ...buttonProps
}: AsyncButtonProps): ReactNode {
  const { mutate, isPending, error } = useMutation({ mutationFn: onPress });
  return (
    <Column gap="xs">
      <Button {...buttonProps} variant={variant} isLoading={isPending} onPress={() => mutate()} />
      <ErrorText error={error} />
    </Column>
  );
}
