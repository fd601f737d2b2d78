export { CertificateScreen as default } from '@/features/printing/certificate-screen';
