import { loadFonts } from './page/font.loader';
import { pageRoot } from './page/root.page';
import { PreviewPage } from './panel/PreviewPage';
import './panel/panel.style.css';

await loadFonts();
pageRoot.render(<PreviewPage />);
