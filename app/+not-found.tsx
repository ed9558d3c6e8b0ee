export { BrokenLink as default } from '@/src/components/navigation/BrokenLink';
