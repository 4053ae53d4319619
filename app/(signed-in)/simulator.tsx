export { SimulatorScreen as default } from '@/components/simulator/SimulatorScreen';
