import type { Localized } from '../language';
import { MAX_PICKED_BYTES, PhotoError, type PhotoFault } from '../photo';
import type { Project } from '../project';
import { dateOf, saveFailure, type Words } from './common';

export const frame = {
  myWorks: { hans: '我的作品', hant: '我的作品', en: 'My works' },
  first: { hans: '装裱你的第一幅作品', hant: '裝裱你的第一幅作品', en: 'Frame your first work' },
  pitch: {
    hans: '拍下作品，自动裁正、去除阴影，再配上画框或卷轴。',
    hant: '拍下作品，自動裁正、去除陰影，再配上畫框或捲軸。',
    en: 'Photograph it, and it is straightened, cleaned, and mounted in a frame or as a scroll.',
  },
  takePhoto: { hans: '拍照', hant: '拍照', en: 'Take a photo' },
  choosePhoto: { hans: '从相册选择', hant: '從相簿選擇', en: 'Choose a photo' },
  shutter: { hans: '按下快门', hant: '按下快門', en: 'Capture' },
  cameraDenied: {
    hans: '需要使用相机来拍摄你的作品。',
    hant: '需要使用相機來拍攝你的作品。',
    en: 'The camera is needed to photograph your work.',
  },
  cameraFailed: {
    hans: '相机无法启动，可以从相册选择。',
    hant: '相機無法啟動，可以從相簿選擇。',
    en: 'The camera did not start. You can choose a photo instead.',
  },
  crop: { hans: '裁切', hant: '裁切', en: 'Crop' },
  detecting: { hans: '正在寻找纸边…', hant: '正在尋找紙邊…', en: 'Finding the edges…' },
  dragCorners: {
    hans: '如有偏差，请拖动四角。',
    hant: '如有偏差，請拖動四角。',
    en: 'Drag a corner if it is off.',
  },
  manual: { hans: '请手动调整四角。', hant: '請手動調整四角。', en: 'Adjust corners manually.' },
  redetect: { hans: '重新识别', hant: '重新辨識', en: 'Re-detect' },
  confirm: { hans: '确定', hant: '確定', en: 'Confirm' },
  straightening: { hans: '正在校正…', hant: '正在校正…', en: 'Straightening…' },
  failed: { hans: '校正失败。', hant: '校正失敗。', en: 'The image could not be straightened.' },
  useOriginal: { hans: '用原图继续', hant: '用原圖繼續', en: 'Use the original' },
  edit: { hans: '编辑', hant: '編輯', en: 'Edit' },
  next: { hans: '下一步', hant: '下一步', en: 'Next' },
  free: { hans: '自由', hant: '自由', en: 'Free' },
  landscape: { hans: '横向', hant: '橫向', en: 'Landscape' },
  rotate: { hans: '旋转 90°', hant: '旋轉 90°', en: 'Rotate 90°' },
  flipH: { hans: '水平翻转', hant: '水平翻轉', en: 'Flip horizontally' },
  flipV: { hans: '垂直翻转', hant: '垂直翻轉', en: 'Flip vertically' },
  tilt: { hans: '微调', hant: '微調', en: 'Tilt' },
  options: (title: string) => ({
    hans: `${title}：更多操作`,
    hant: `${title}：更多操作`,
    en: `Options for ${title}`,
  }),
  rename: { hans: '重命名', hant: '重新命名', en: 'Rename' },
  title: { hans: '标题', hant: '標題', en: 'Title' },
  duplicate: { hans: '复制', hant: '複製', en: 'Duplicate' },
  deleteTitle: { hans: '删除这幅作品？', hant: '刪除這幅作品？', en: 'Delete this work?' },
  deleteNote: {
    hans: '已存入相册的图片不受影响。',
    hant: '已存入相簿的圖片不受影響。',
    en: 'Pictures already in your photo library stay there.',
  },
  gone: { hans: '找不到这幅作品。', hant: '找不到這幅作品。', en: 'This work is not here.' },
  unreadable: {
    hans: '无法打开这幅作品的图片。',
    hant: '無法開啟這幅作品的圖片。',
    en: 'This work’s picture could not be opened.',
  },
} satisfies Words;

export const cornerNames: Localized[] = [
  { hans: '左上角', hant: '左上角', en: 'Top left corner' },
  { hans: '右上角', hant: '右上角', en: 'Top right corner' },
  { hans: '右下角', hant: '右下角', en: 'Bottom right corner' },
  { hans: '左下角', hant: '左下角', en: 'Bottom left corner' },
];

export const stateNames: Record<Project['state'], Localized> = {
  draft: { hans: '草稿', hant: '草稿', en: 'Draft' },
  processing: frame.straightening,
  ready: { hans: '已保存', hant: '已儲存', en: 'Saved' },
  failed: { hans: '校正失败', hant: '校正失敗', en: 'Failed' },
};

const MEGABYTES = MAX_PICKED_BYTES / 2 ** 20;

const photoFaults: Record<PhotoFault, Localized> = {
  'not-image': { hans: '这个文件不是图片。', hant: '這個檔案不是圖片。', en: 'That file is not an image.' },
  heic: {
    hans: '这里无法打开 HEIC 图片，请先转为 JPEG。',
    hant: '這裡無法開啟 HEIC 圖片，請先轉為 JPEG。',
    en: 'HEIC images cannot be opened here. Save it as a JPEG first.',
  },
  damaged: {
    hans: '图片已损坏，或格式不受支持。',
    hant: '圖片已損壞，或格式不受支援。',
    en: 'That image is damaged, or in a format that cannot be opened.',
  },
  'too-large': {
    hans: `图片太大，上限为 ${MEGABYTES} MB。`,
    hant: `圖片太大，上限為 ${MEGABYTES} MB。`,
    en: `That image is too large. The limit is ${MEGABYTES} MB.`,
  },
};

export const intakeFailure = (error: unknown): Localized =>
  error instanceof PhotoError ? photoFaults[error.fault] : saveFailure(error);

export const titleOf = ({ title, createdAt }: Project): Localized | string => title || dateOf(createdAt);
