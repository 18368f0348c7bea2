"""Lead statistics and exports for exhibitors."""
