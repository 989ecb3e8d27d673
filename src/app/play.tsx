export { ChannelLinkScreen as default } from '@/features/player/deep-link/channel-link-screen';
