import { createDeferredComponent } from '@/deferred/deferred-component';

export default createDeferredComponent('LearnerSignUpScreen');
