import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../../src/App';
import { applyFontScale } from './applyFontScale';
import { showOutboxBanners } from './outboxBanners';
import { PhoneFrame } from './PhoneFrame';
import './preview.css';
import { previewServices } from './previewServices';

const MAX_UNFRAMED_WIDTH = 520;

if (window.innerWidth > MAX_UNFRAMED_WIDTH) {
  registerRootComponent(PhoneFrame);
} else {
  applyFontScale(Number(localStorage.getItem('preview.fontScale') ?? 1));
  showOutboxBanners(previewServices.apiUrl);
  registerRootComponent(() => <App services={previewServices} />);
}
