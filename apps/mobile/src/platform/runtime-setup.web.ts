// Metro evaluates a module at its first use, which is too late for the side effects of these two.
import './accessibility';
import './storage-access';
