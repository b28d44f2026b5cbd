import { useAppCore } from './useAppCore';
import type { Toast } from '../store/screenStore';

export function useToast() {
  const { screen } = useAppCore();
  return (tone: Toast['tone'], message: string) => screen.setState({ toast: { tone, message } });
}
